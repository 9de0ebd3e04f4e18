import { createRecordService } from './createRecordService';

export function createRecordServices(dependencies) {
  return { record: createRecordService(dependencies) };
}
