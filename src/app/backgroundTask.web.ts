// A browser has no background location.
export {};
