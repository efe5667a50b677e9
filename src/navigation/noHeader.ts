/** The app has one header of its own. Without `header`, a navigator loads the library's even to leave it out. */
export const NO_HEADER = { headerShown: false, header: (): null => null };
