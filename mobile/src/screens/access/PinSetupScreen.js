import { NewPinForm } from '../../components/access/NewPinForm';
import { Screen } from '../../components/Screen';
import { useBiometrics } from '../../hooks/access/useBiometrics';
import { useServices } from '../../hooks/useServices';

export function PinSetupScreen({ navigation }) {
  const { lock } = useServices();
  const { isAvailable } = useBiometrics();
  return (
    <Screen>
      <NewPinForm
        onSaved={isAvailable ? () => navigation.replace('BiometricsOffer') : lock.unlockApp}
      />
    </Screen>
  );
}
