export const home = {
  title: 'Home',
  lock: 'Lock',
};
