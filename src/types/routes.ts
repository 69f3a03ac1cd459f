import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Allowance, DateKey, DateRange, DayFilter, MonthKey } from './model';
import type { ImportDetails, ImportSource } from './transfer';

export type TabRoutes = {
  /** `month` asks the calendar to go there. */
  Calendar: { month: MonthKey } | undefined;
  Summary: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Day: { date: DateKey };
  Year: { year: number };
  Target: undefined;
  Holidays: undefined;
  OwnHoliday: { date: DateKey };
  UsualWeek: undefined;
  Days: { filter?: DayFilter; range?: DateRange };
  Allowances: undefined;
  Allowance: { allowance: Allowance; index: number };
  Report: { range: DateRange };
  Export: undefined;
  /** With a source, it restores a backup from onboarding. */
  Import: { source: ImportSource } | undefined;
  ImportDetails: ImportDetails;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
