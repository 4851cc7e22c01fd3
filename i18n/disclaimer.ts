export const disclaimerStrings = {
  title: 'Disclaimer',
  heading: 'Before you start',
  acknowledge: 'I understand',
  independence: {
    title: 'An independent study aid',
    text: 'Gladhand has no link to any government agency. It issues no permit and gives no entry-level driver training credit.',
  },
  stateRules: {
    title: 'Rules vary by state',
    text: 'State rules and test formats may differ. Check your state CDL manual too.',
  },
  noGuarantee: {
    title: 'No guarantee',
    text: 'Practice helps, but Gladhand does not guarantee any test result.',
  },
} as const;
