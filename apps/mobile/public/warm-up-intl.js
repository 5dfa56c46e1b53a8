// Chromium's first use of an Intl formatter loads a locale table for the whole process, which takes
// a tenth of the start time. This script runs itself as a worker to do that while the bundle loads.
if (self.document) {
  new Worker(document.currentScript.src);
} else {
  new Intl.DateTimeFormat().format();
  new Intl.NumberFormat().format(0);
  self.close();
}
