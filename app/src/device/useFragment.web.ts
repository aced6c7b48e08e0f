import { useEffect, useState } from "react";

const readFragment = (): string => location.hash.slice(1);

/** Never a route's parameter here: those go into the query, which servers log. */
export const useFragment = (): string => {
  const [fragment, setFragment] = useState(readFragment);

  useEffect(() => {
    const handleChange = (): void => setFragment(readFragment());
    addEventListener("hashchange", handleChange);
    return () => removeEventListener("hashchange", handleChange);
  }, []);

  return fragment;
};
