export const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};
