export function createMemoryPhotos() {
  return {};
}
