<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{template "title"}} · Sankalp</title>
    <style>
      :root { color-scheme: light dark; }
      body { max-width: 42rem; margin: 0 auto; padding: 1.25rem; font: 1.0625rem/1.7 system-ui, sans-serif; color: light-dark(#172326, #eff4f4); background: light-dark(#ffffff, #111819); }
      header { display: flex; justify-content: space-between; font-weight: 700; }
      section { border-top: 1px solid light-dark(#e0e6e6, #313e40); margin-top: 1.25rem; }
      h2 { margin-bottom: 0; font-size: 1.2rem; }
      a { color: light-dark(#0b7a75, #4cc9be); }
    </style>
  </head>
  <body>
    <header>
      <span>Sankalp · <span lang="hi">संकल्प</span></span>
      <nav><a href="#en">English</a> · <a href="#hi" lang="hi">हिंदी</a></nav>
    </header>
    <main>
      <section id="en">{{template "en" .}}</section>
      <section id="hi" lang="hi">{{template "hi" .}}</section>
    </main>
  </body>
</html>
