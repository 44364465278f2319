{{define "title"}}Delete your account{{end}}
{{define "en"}}
<h1>Delete your account</h1>
<ol>
  <li>Open Sankalp and go to Settings.</li>
  <li>Tap “Delete account”, and answer the sum if you are asked.</li>
  <li>Confirm.</li>
</ol>
<p>Profiles, progress, classes, contest results and certificates are erased at once, on the phone and on our server. The account itself is erased within 30 days, and we then send you a confirmation.</p>
<h2>Without the app</h2>
<p>Write to <a href="mailto:{{.}}">{{.}}</a> from the address of your Apple Account, and ask us to delete the account. If you chose “Hide My Email”, include the address that Apple created for Sankalp.</p>
{{end}}
{{define "hi"}}
<h1>अपना खाता हटाएँ</h1>
<ol>
  <li>संकल्प खोलकर सेटिंग में जाइए।</li>
  <li>“खाता हटाएँ” दबाइए, और पूछा जाए तो जोड़ का उत्तर दीजिए।</li>
  <li>पुष्टि कीजिए।</li>
</ol>
<p>प्रोफ़ाइलें, प्रगति, कक्षाएँ, प्रतियोगिताओं के परिणाम और प्रमाणपत्र फ़ोन और हमारे सर्वर से तुरंत मिट जाते हैं। खाता 30 दिनों के भीतर मिटा दिया जाता है, जिसके बाद हम आपको सूचना भेजते हैं।</p>
<h2>ऐप के बिना</h2>
<p>अपने Apple खाते के पते से <a href="mailto:{{.}}">{{.}}</a> पर लिखकर खाता हटाने को कहिए। अगर आपने “मेरा ईमेल छिपाएँ” चुना था, तो Apple का संकल्प के लिए बनाया पता भी लिखिए।</p>
{{end}}
