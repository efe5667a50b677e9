/** Ends a subscription or a piece of long-running work. */
export type Stop = () => void;

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());
