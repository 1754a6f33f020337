/** A page with a title, as every route has. */
import Page, { type PageProps } from './Page';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & Omit<PageProps, 'header'>;

export default function Screen({ footer, ownScrolling, aboveBar, children, ...header }: ScreenProps) {
    return (
        <Page
            header={<ScreenHeader {...header} />}
            footer={footer}
            ownScrolling={ownScrolling}
            aboveBar={aboveBar ?? header.isTab}
        >
            {children}
        </Page>
    );
}
