import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

export const needsPhoneFrame = (): boolean => window === window.top && window.innerWidth > 600;

const firstAddress = location.href;

/** Keeps the address bar on the app's current screen, so that a reload or a copied link opens it again. */
const mirrorAddress = ({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void => {
  const frame = currentTarget.contentWindow;
  if (!frame) return;
  frame.focus();
  frame.setInterval(() => {
    if (location.href !== frame.location.href) history.replaceState(null, '', frame.location.href);
  }, 200);
};

/** The app runs again inside a phone-sized frame, where modals and window measurements see a phone too. */
const PhoneFrame = (): ReactElement => (
  <div style={styles.desk}>
    <iframe title="Pleat" src={firstAddress} onLoad={mirrorAddress} style={styles.phone} />
  </div>
);

const styles = {
  desk: { flex: 1, display: 'grid', placeItems: 'center', background: '#E9E5D9' },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 32px)',
    border: 0,
    borderRadius: 20,
    boxShadow: '0 12px 48px rgb(30 30 30 / 18%)',
  },
} satisfies Record<string, CSSProperties>;

export default PhoneFrame;
