const BANNER_DURATION_MS = 15_000;
const BANNER_STYLE = `
  position: fixed; top: 12px; left: 50%; z-index: 1000; translate: -50%;
  width: min(406px, 100vw - 24px); padding: 12px 16px; box-sizing: border-box; border-radius: 20px;
  background: #2c2c2e; color: #fff; font: 15px/20px system-ui, sans-serif; cursor: pointer;`;

/** Shows what the phone's operating system would show, outside the app. */
export function showSystemBanner({ title, body, onPress }) {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('div');
  banner.role = 'status';
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
