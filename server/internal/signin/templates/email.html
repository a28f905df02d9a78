{{template "header" .}}
  <h1>{{.Text.emailTitle}}</h1>
  <p class="intro">{{.Text.emailIntro}}</p>
  <form method="post" novalidate>
    <label for="email">{{.Text.emailLabel}}</label>
    <input id="email" name="email" type="email" value="{{.Email}}" dir="ltr" maxlength="254"
      placeholder="name@example.com" autocomplete="email" autocapitalize="none" spellcheck="false" autofocus
      {{if .ErrorMessage}}aria-invalid="true" aria-describedby="message"{{end}}>
    {{template "fieldError" .}}
    <button class="primary">{{.Text.sendCode}}</button>
  </form>
  <p class="note">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <rect x="5" y="10" width="14" height="10" rx="2.5"/>
      <path d="M8.5 10V7.5a3.5 3.5 0 0 1 7 0V10M12 14v2"/>
    </svg>
    {{.Text.privacyNote}}
  </p>
{{template "footer" .}}
