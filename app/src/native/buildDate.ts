/** Update it for each release. A first run before it, or years after it, asks whether the phone's date is right. */
export const BUILD_DATE = '2027-01-11';
