/** The tab's URL selects its device and the conditions to simulate. */
export const queryParameters = new URLSearchParams(location.search);
