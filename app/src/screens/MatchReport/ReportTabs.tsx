import type { ReactElement } from 'react';
import { Tabs } from '../../components/Layout/Tabs';
import { reportTexts } from '../../texts/report';

export type ReportTab = keyof typeof reportTexts.tabs;

const OPTIONS = (Object.keys(reportTexts.tabs) as ReportTab[]).map(value => ({
  value,
  label: reportTexts.tabs[value],
}));

export const ReportTabs = (props: {
  value: ReportTab;
  onChange: (tab: ReportTab) => void;
}): ReactElement => <Tabs options={OPTIONS} {...props} />;
