import { Cards, Page, type CardsProps, type PageProps } from '../../components/layout/Page';
import { useLayout } from '../../hooks/useLayout';
import { Notices } from './Notices';

interface Props extends PageProps, Omit<CardsProps, 'clearance'> {
  /** The cards must not move, even if a banner above them is dealt with. */
  steady?: boolean;
}

/** A tab: a title row, the app's banners, and cards that scroll under the tab bar. */
export function TabScreen({ title, icon, actions, steady, ...cards }: Props) {
  const { tabBarHeight } = useLayout();
  return (
    <Page title={title} icon={icon} actions={actions}>
      <Notices steady={steady} />
      <Cards clearance={tabBarHeight} {...cards} />
    </Page>
  );
}
