/* The colours are the app's day and night themes. */
:root {
  --background: #f7f3ea;
  --surface: #fcfaf4;
  --surface-raised: #fff;
  --surface-variant: #ede7d9;
  --on-surface: #1c1a17;
  --on-surface-variant: #4d4840;
  --primary: #7a5a0c;
  --primary-container: #f3e7c4;
  --success: #17693f;
  --success-container: #dff0e3;
  --info: #1d5c9e;
  --info-container: #e0ebf7;
  --outline-variant: #e2dbcb;
  --gold: #c9a84c;
  --gold-gradient: linear-gradient(90deg, #c9a84c, #e8c76b);
  --on-gold: #0a0a0f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0a0f;
    --surface: #13131a;
    --surface-raised: #1c1c26;
    --surface-variant: #242432;
    --on-surface: #f0efe8;
    --on-surface-variant: #b8b6c0;
    --primary: #c9a84c;
    --primary-container: #332d20;
    --success: #34c97e;
    --success-container: #18322a;
    --info: #6aaaea;
    --info-container: #1d2b40;
    --outline-variant: #2c2c35;
  }
}
