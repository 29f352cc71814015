// Each function returns the content of a branded page.
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@showlane/domain/accounts/authSchemas';
import escapeHtml from 'escape-html';
import {
  renderLinkButton,
  renderParagraphs,
  renderSubmitButton,
} from '../branding/htmlElements.js';

const LENGTH_HINT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const ERROR_MESSAGES = {
  too_long: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  password_too_simple: 'That password is too easy to guess. Try a few unrelated words.',
  password_mismatch: 'The two passwords don’t match.',
};

const DOWNLOAD_LABELS = {
  ios: 'Get the app for iPhone or iPad',
  android: 'Get the app for Android',
};

const INPUT_STYLE = `display:block;box-sizing:border-box;width:100%;margin-top:8px;padding:12px 16px;
  border:1px solid #C5C9D0;border-radius:12px;font:inherit;font-weight:400`;

const renderPasswordInput = (name, label) =>
  `<label style="display:block;margin-top:16px;font-weight:600">${label}
    <input type="password" name="${name}" autocomplete="new-password" required
      minlength="${MIN_PASSWORD_LENGTH}" style="${INPUT_STYLE}"></label>`;

const renderError = (errorCode) =>
  `<p role="alert" style="padding:12px 16px;border-radius:12px;background:#FDE6E4;color:#B42318">
    ${ERROR_MESSAGES[errorCode] ?? LENGTH_HINT}</p>`;

// The hidden e-mail field lets a password manager store the password under the right account.
export const buildPasswordFormPage = ({ branding, email, errorCode }) => ({
  branding,
  title: 'Choose a password',
  bodyHtml: `${renderParagraphs(`You’ll sign in as ${email}. ${LENGTH_HINT}`)}
    ${errorCode ? renderError(errorCode) : ''}
    <form method="post">
      <input type="email" autocomplete="username" value="${escapeHtml(email)}" hidden>
      ${renderPasswordInput('password', 'New password')}
      ${renderPasswordInput('repeated_password', 'Repeat password')}
      ${renderSubmitButton(branding, { label: 'Save password' })}
    </form>`,
});

export function buildPasswordSavedPage({ branding, email, appDownloadUrls }) {
  const downloadButtons = Object.entries(appDownloadUrls)
    .filter(([, url]) => url)
    .map(([platform, url]) =>
      renderLinkButton(branding, { url, label: DOWNLOAD_LABELS[platform] }),
    );
  return {
    branding,
    title: 'Your password is saved',
    bodyHtml:
      renderParagraphs(`Open the Showlane app and sign in as ${email}.`) + downloadButtons.join(''),
  };
}

export const buildExpiredLinkPage = (branding) => ({
  branding,
  title: 'This link no longer works',
  bodyHtml: renderParagraphs(
    'It has expired or has already been used. For a new one, open the Showlane app and tap “Forgot your password?”.',
  ),
});
