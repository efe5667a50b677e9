/** Only the web demo offers a sample drive. */
export const SampleDrive = (): null => null;
