import { exportPreview } from './preview.mjs';
import { startTemporaryStack } from '../../dev/stack/temporaryStack.mjs';

/** Starts one stack per worker, so that a test's partner outage affects no parallel test. */
export default async function startStacks(config) {
  const settings = { CORS_ORIGINS: JSON.stringify([config.projects[0].use.baseURL]) };
  const [exportResult, ...stackResults] = await Promise.allSettled([
    exportPreview(),
    ...Array.from({ length: config.workers }, () => startTemporaryStack({ settings })),
  ]);
  const stacks = stackResults.map(({ value }) => value).filter(Boolean);
  const stopStacks = () => Promise.all(stacks.map((stack) => stack.stop()));

  const failure = [exportResult, ...stackResults].find(({ status }) => status === 'rejected');
  if (failure) {
    await stopStacks();
    throw failure.reason;
  }
  process.env.TILIA_STACK_ENDPOINTS = JSON.stringify(stacks.map((stack) => stack.endpoints));
  return stopStacks;
}
