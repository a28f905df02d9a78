{{template "header" .}}
  <h1>{{.Text.errorTitle}}</h1>
  <p class="intro" role="alert">{{.ErrorMessage}}</p>
{{template "footer" .}}
