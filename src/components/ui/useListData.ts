export const useListData = <Data>(data: Data): Data => data;
