export const createHaptics = () => {
  const haptics = {
    ticks: 0,
    tick: (): void => {
      haptics.ticks += 1;
    },
  };
  return haptics;
};
