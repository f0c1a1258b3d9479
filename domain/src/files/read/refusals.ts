export const REFUSALS = {
  empty: 'It is empty. Export it again.',
  unknown: 'It is not a FIT, TCX or GPX file, or a ZIP that holds one.',
  cutOff: 'It is cut off before its end. Export it again.',
  damaged: 'It is damaged. Export it again.',
  route: 'It is a route to follow, with no times of yours. Export the activity that you recorded.',
  workout: 'It is a planned workout, not a recorded activity.',
  noActivity: 'It holds no recorded time, so there is nothing to log.',
  emptyZip: 'It holds no FIT, TCX or GPX file.',
} as const;
