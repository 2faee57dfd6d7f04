import type {ReactNode} from 'react';
import {Tab, TabList, TabPanel, Tabs as AriaTabs} from 'react-aria-components';
import {useSearchParams} from 'react-router';

interface Props {
  label: string;
  tabs: readonly {id: string; label: ReactNode; content: ReactNode}[];
}

/** The open tab is kept in the address, so a reload or a link finds it again. */
export function Tabs({label, tabs}: Props) {
  const [params, setParams] = useSearchParams();
  const open = tabs.find(({id}) => id === params.get('tab')) ?? tabs[0];
  return (
    <AriaTabs
      selectedKey={open?.id}
      onSelectionChange={id =>
        setParams(
          {...Object.fromEntries(params), tab: String(id)},
          {replace: true, preventScrollReset: true},
        )
      }
      className="flex min-w-0 flex-col gap-5">
      <TabList
        aria-label={label}
        className="flex flex-wrap shadow-[inset_0_-1px_var(--hairline)] sm:gap-x-2">
        {tabs.map(tab => (
          <Tab
            key={tab.id}
            id={tab.id}
            className="pressable relative flex min-h-12 shrink-0 items-center gap-2 rounded-xl px-3 font-semibold text-ink-soft -outline-offset-2 after:absolute after:inset-x-3 after:bottom-0 after:h-[3px] after:rounded-full data-[selected]:text-ink data-[selected]:after:bg-ink">
            {tab.label}
          </Tab>
        ))}
      </TabList>
      {tabs.map(({id, content}) => (
        <TabPanel
          key={id}
          id={id}
          className="focus-ring flex flex-col gap-4 rounded-3xl">
          {content}
        </TabPanel>
      ))}
    </AriaTabs>
  );
}
