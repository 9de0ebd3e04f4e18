/** Lets `passedCount` requests to `url` pass, and delays the rest until the result is called. */
export async function delayRequests(page, url, passedCount = 0) {
  let resumeRequests;
  const resumption = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  let requestCount = 0;
  await page.route(url, async (route) => {
    requestCount += 1;
    if (requestCount > passedCount) await resumption;
    await route.fallback();
  });
  return resumeRequests;
}
