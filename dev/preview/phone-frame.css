:root {
  --page: #e4e9e7;
  --card: #ffffff;
  --control: #f0f4f3;
  --border: #d5dcd9;
  --text: #2e312d;
  --text-secondary: #5f6562;
  --accent: #007d4d;
  --on-accent: #ffffff;
  --warning: #8f5710;
  --warning-background: #fcedce;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d100f;
    --card: #181c1a;
    --control: #292e2d;
    --border: #39403e;
    --text: #ffffff;
    --text-secondary: #a0a5a2;
    --accent: #04d484;
    --on-accent: #0b1f16;
    --warning: #f5b25c;
    --warning-background: #3d2f18;
  }
}

body {
  margin: 0;
  background: var(--page);
}

.page-message {
  padding: 24px;
  color: var(--text-secondary);
  font:
    16px/22px Inter-Regular,
    sans-serif;
  text-align: center;
}

.phone {
  position: relative;
  height: 100dvh;
  overflow: hidden;
  background: var(--card);
}

.phone-screen {
  display: flex;
  height: 100%;
  isolation: isolate;
}

/* A narrower viewport is itself the phone, and shows only the app. */
@media (min-width: 500px) {
  .page {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 48px;
    box-sizing: border-box;
    min-height: 100dvh;
    padding: 24px;
  }

  .phone {
    width: 390px;
    height: clamp(568px, 100dvh - 48px, 844px);
    border-radius: 48px;
    box-shadow:
      0 0 0 9px #101312,
      0 0 0 11px #4a514e,
      0 24px 60px rgb(0 0 0 / 30%);
    container-type: size;
    isolation: isolate;
  }

  /* Blending inverts white against the app, so both follow its appearance setting. */
  .status-bar,
  .home-indicator {
    position: absolute;
    display: flex;
    color: white;
    mix-blend-mode: difference;
    pointer-events: none;
  }

  .status-bar {
    inset: 0 0 auto;
    align-items: center;
    justify-content: space-between;
    height: 47px;
    padding: 3px 36px 0 44px;
    font:
      16px Inter-SemiBold,
      sans-serif;
  }

  .battery {
    width: 20px;
    height: 8px;
    padding: 1.5px;
    border: 1px solid rgb(255 255 255 / 50%);
    border-radius: 4px;
    background: currentcolor content-box;
  }

  .home-indicator {
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: currentcolor;
  }

  /* At this height the fake safe area is that of a phone with a home button. */
  @container (max-height: 736px) {
    .status-bar {
      height: 20px;
      font-size: 13px;
    }

    .home-indicator {
      display: none;
    }
  }
}

@media (min-width: 500px) and (max-height: 784px) {
  .phone {
    border-radius: 20px;
  }
}

/* A multiline input grows with its text, as on a phone. */
main textarea {
  field-sizing: content;
}
