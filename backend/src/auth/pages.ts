import { hostedPage } from "../http/hostedPage";
import { html, type Markup } from "../http/html";

/** What the app sent, which each form passes on. There is no cookie: phones are shared. */
type Carried = Record<string, string>;

function form(
  action: string,
  carried: Carried,
  field: Markup,
  button: string,
  fault?: string,
): Markup {
  return html`<form method="post" action="/api/auth/${action}">
    ${Object.entries(carried).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    ${field} ${fault && html`<p role="alert">${fault}</p>`}
    <button>${button}</button>
  </form>`;
}

export function loginPage(carried: Carried, login = "", fault?: string): string {
  const field = html`<label for="login">Email or phone</label>
    <input
      id="login"
      name="login"
      value="${login}"
      inputmode="email"
      autocomplete="username"
      autocapitalize="none"
      spellcheck="false"
      aria-invalid="${String(!!fault)}"
      required
      autofocus
    />`;
  return hostedPage(
    "Sign in",
    html`<p>Use your company account. We will send you a six-digit code.</p>
      ${form("signin", carried, field, "Send code", fault)}`,
  );
}

export function codePage(carried: Carried, login: string, fault?: string): string {
  const field = html`<label for="code">Six-digit code</label>
    <input
      id="code"
      name="code"
      inputmode="numeric"
      autocomplete="one-time-code"
      aria-invalid="${String(!!fault)}"
      required
      autofocus
    />`;
  return hostedPage(
    "Enter your code",
    html`<p>If <b>${login}</b> has an account, a code is on its way.</p>
      ${form("verify", { ...carried, login }, field, "Sign in", fault)}
      <a href="/api/auth/signin?${new URLSearchParams(carried).toString()}"
        >Nothing came? Start again</a
      >`,
  );
}

export function faultPage(message: string): string {
  return hostedPage("Cannot sign in", html`<p>${message}</p>`);
}
