export const queryKeys = {
  feed: ['feed'],
  incident: (id: string) => ['incident', id] as const,
  ownReports: ['ownReports'],
  notices: ['notices'],
} as const;
