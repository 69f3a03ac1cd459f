import { Cards, Page, type CardsProps, type PageProps } from '../../components/layout/Page';
import { useLayout } from '../../hooks/useLayout';
import { Notices } from './Notices';

type Props = PageProps & Omit<CardsProps, 'clearance'>;

/** A tab: a title row, the app's banners, and cards that scroll under the tab bar. */
export function TabScreen({ title, icon, actions, ...cards }: Props) {
  const { tabBarHeight } = useLayout();
  return (
    <Page title={title} icon={icon} actions={actions}>
      <Notices steady={cards.steady} />
      <Cards clearance={tabBarHeight} {...cards} />
    </Page>
  );
}
