export function createMemoryPush() {
  return {};
}
