import { useEffect, useState } from 'react';

/** FlashList throws if its data shrinks while a hidden screen's effects are stopped, so new data waits for them. */
export function useListData<Data>(data: Data): Data {
  const [given, setGiven] = useState(data);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setGiven(data), [data]);
  return given;
}
