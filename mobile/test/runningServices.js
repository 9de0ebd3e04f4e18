const runningServices = [];

export function trackServices(services) {
  runningServices.push(services);
}

export function stopTestServices() {
  for (const services of runningServices.splice(0)) {
    services.lifecycle.stop();
    services.queryClient.clear();
  }
}
