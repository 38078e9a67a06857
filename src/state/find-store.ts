export type FindStore = Record<string, never>;

export function createFindStore(): FindStore {
  return {};
}
