{{template "header" .}}
  <h1>{{.Text.codeTitle}}</h1>
  <p class="intro">{{.Text.codeIntro}} <strong><bdi>{{.Email}}</bdi></strong></p>
  <form method="post" action="code?request={{.RequestID}}">
    <label for="code">{{.Text.codeLabel}}</label>
    <input id="code" name="code" value="{{.Code}}" dir="ltr" maxlength="12" placeholder="••••••"
      inputmode="numeric" autocomplete="one-time-code" aria-describedby="message" required autofocus
      {{if .ErrorMessage}}aria-invalid="true"{{end}}>
    {{if .ErrorMessage}}
      {{template "fieldError" .}}
    {{else if .IsResent}}
      <p class="message success" id="message" role="status">{{.Text.resent}}</p>
    {{else}}
      <p class="message" id="message">{{.Text.codeHint}}</p>
    {{end}}
    <button class="primary">{{.Text.verify}}</button>
  </form>
  <form method="post" action="resend?request={{.RequestID}}">
    <button class="secondary">{{.Text.resend}}</button>
  </form>
  <a href="{{.ChangeEmailURL}}">{{.Text.changeEmail}}</a>
{{template "footer" .}}
