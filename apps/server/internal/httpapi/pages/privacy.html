{{define "title"}}Privacy{{end}}
{{define "en"}}
<h1>Privacy</h1>
<p>Sankalp is free. It has no advertisements, no purchases and no analytics.</p>
<h2>What we store</h2>
<ul>
  <li>For a parent or teacher: an identifier and email address from Apple, the role, the language and the time of consent.</li>
  <li>For a child: the name that you type, the class, the picture that you choose, lesson progress, home tasks, cards, contest answers and certificates.</li>
  <li>For a teacher: class names and members.</li>
</ul>
<h2>Your child's voice</h2>
<p>“Now you say it” works only on the phone. The voice and its words are never saved or sent. We keep only the best percentage.</p>
<h2>Who can see it</h2>
<p>Only your family, and the teacher of a class that your child joins, can see your child's name. Other children see a picture, a class number and a contest result. We do not sell or share your data.</p>
<h2>Deleting it</h2>
<p>You can delete a child's profile, or <a href="/delete-account">your whole account</a>, in the app. For any question, write to <a href="mailto:{{.}}">{{.}}</a>.</p>
{{end}}
{{define "hi"}}
<h1>निजता</h1>
<p>संकल्प मुफ़्त है। इसमें न विज्ञापन हैं, न खरीदारी, न आपकी गतिविधि की निगरानी।</p>
<h2>हम क्या रखते हैं</h2>
<ul>
  <li>अभिभावक या शिक्षक के लिए: Apple से मिली पहचान और ईमेल, भूमिका, भाषा और सहमति का समय।</li>
  <li>बच्चे के लिए: आपका लिखा नाम, कक्षा, चुना हुआ चित्र, पाठों की प्रगति, घर के काम, कार्ड, प्रतियोगिता के उत्तर और प्रमाणपत्र।</li>
  <li>शिक्षक के लिए: कक्षाओं के नाम और सदस्य।</li>
</ul>
<h2>बच्चे की आवाज़</h2>
<p>“अब आप बोलिए” केवल फ़ोन पर चलता है। आवाज़ और बोले गए शब्द न सहेजे जाते हैं, न कहीं भेजे जाते हैं। हम केवल सबसे अच्छा प्रतिशत रखते हैं।</p>
<h2>इसे कौन देख सकता है</h2>
<p>बच्चे का नाम केवल आपका परिवार और उस कक्षा के शिक्षक देख सकते हैं जिससे बच्चा जुड़ा है। दूसरे बच्चों को केवल चित्र, कक्षा और प्रतियोगिता का परिणाम दिखता है। हम आपकी जानकारी न बेचते हैं, न किसी को देते हैं।</p>
<h2>इसे हटाना</h2>
<p>आप ऐप में बच्चे की प्रोफ़ाइल या <a href="/delete-account#hi">पूरा खाता</a> हटा सकते हैं। कोई प्रश्न हो तो <a href="mailto:{{.}}">{{.}}</a> पर लिखिए।</p>
{{end}}
