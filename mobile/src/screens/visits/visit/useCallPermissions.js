import { Camera } from 'expo-camera';

import { CAMERA_PERMISSION } from '../../../components/media/CaptureView';
import { usePermission } from '../../../hooks/usePermission';

const MICROPHONE_PERMISSION = {
  name: 'microphone',
  getPermission: Camera.getMicrophonePermissionsAsync,
  requestPermission: Camera.requestMicrophonePermissionsAsync,
};

export function useCallPermissions() {
  return {
    camera: usePermission(CAMERA_PERMISSION),
    microphone: usePermission(MICROPHONE_PERMISSION),
  };
}
