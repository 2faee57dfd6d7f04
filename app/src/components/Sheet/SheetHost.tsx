import {PortalProvider} from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';

const CountSheets = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws sheets over its children, which screen readers then pass over. */
export function SheetHost({children}: PropsWithChildren) {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <CountSheets value={setOpenSheets}>
      <PortalProvider>
        <View
          aria-hidden={openSheets > 0}
          collapsable={false}
          className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </CountSheets>
  );
}

export function useCoverHost(isCovering: boolean): void {
  const count = use(CountSheets);
  useEffect(() => {
    if (isCovering) {
      count(sheets => sheets + 1);
      return () => count(sheets => sheets - 1);
    }
  }, [count, isCovering]);
}
