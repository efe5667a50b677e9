export const openPhoneSettings = undefined;
