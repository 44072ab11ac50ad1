export const createDisk = () => {
  let free: number | null = 32e9;
  return {
    freeBytes: async () => free,
    set: (bytes: number | null) => void (free = bytes),
  };
};
