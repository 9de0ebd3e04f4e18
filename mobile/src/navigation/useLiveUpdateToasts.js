export function useLiveUpdateToasts() {}
