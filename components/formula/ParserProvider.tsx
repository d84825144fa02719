import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { loadParser } from '@/services/formula/mathjs/loadParser';

const ParserReadyContext = createContext(false);

/** Loads the parser just after the first paint, so that neither launch nor typing waits for it. */
export function ParserProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        loadParser();
        setIsReady(true);
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);

  return <ParserReadyContext value={isReady}>{children}</ParserReadyContext>;
}

export function useIsParserReady(): boolean {
  return useContext(ParserReadyContext);
}
