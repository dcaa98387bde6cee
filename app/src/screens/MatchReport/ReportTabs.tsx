import { memo, type ReactElement } from 'react';
import { optionsFrom } from '../../components/Input/Choices';
import { Tabs } from '../../components/Layout/Tabs';
import { reportTexts } from '../../texts/report';

export type ReportTab = keyof typeof reportTexts.tabs;

const OPTIONS = optionsFrom(reportTexts.tabs);

export const ReportTabs = memo(
  (props: {
    value: ReportTab;
    onChange: (tab: ReportTab) => void;
  }): ReactElement => <Tabs options={OPTIONS} {...props} />,
);
