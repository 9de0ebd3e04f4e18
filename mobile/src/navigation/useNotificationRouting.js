export function useNotificationRouting() {}
