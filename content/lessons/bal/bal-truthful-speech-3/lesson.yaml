topicId: 1
order: 3
title:
  hi: बिना ताले की अलमारी
  en: The shelf with no lock
pictureDescription:
  hi: पेमा किताबों की खुली अलमारी के पास शिक्षक को भीगी हुई किताब दिखा रही है।
  en: Beside the open bookshelf, Pema shows her teacher the soaked book.
story:
  hi: |-
    गंगटोक में पेमा की कक्षा में किताबों की एक खुली अलमारी थी। न ताला, न रजिस्टर। जो चाहे ले जाए, पढ़े और वापस रख दे।

    फिर हिम तेंदुए वाली किताब गायब हो गई। बच्चे एक-दूसरे के बस्ते ताकने लगे। सर ने उदास होकर कहा, “लगता है, कल से अलमारी बंद करनी पड़ेगी।”

    किताब पेमा के बस्ते में थी, बारिश में भीगकर फूली हुई। किसी को पता नहीं था। तभी कोई फुसफुसाया, “ज़रूर नीमा ने ली होगी।” पेमा काँपते पैरों से उठी। “सर, किताब मुझसे भीग गई। डर के मारे बता नहीं पाई।”

    सर ने पन्ने पलटे। “इसे सुखाकर जिल्द तुम्हें चढ़ानी होगी।” इसमें पेमा की तीन दिन की आधी छुट्टी गई। किताब के पन्ने आज भी लहरदार हैं, और अलमारी आज भी खुली है।
  en: |-
    Pema’s classroom in Gangtok had an open bookshelf. There was no lock and no register. Anyone could take a book, read it and put it back.

    Then the snow leopard book went missing. Children began eyeing each other’s bags. “I suppose we must close the shelf tomorrow,” said their teacher sadly.

    The book was in Pema’s bag, swollen with rain. Nobody knew. Then someone whispered, “I bet Nima took it.” Pema stood up on shaking legs. “Sir, I let it get wet. I was scared to tell you.”

    He turned the pages. “You will have to dry it and make a new cover.” That took three lunch breaks. The book’s pages are still wavy, and the shelf is still open.
verse:
  devanagari: |-
    सत्येन धार्यते पृथ्वी सत्येन तपते रविः ।
    सत्येन वाति वायुश्च सर्वं सत्ये प्रतिष्ठितम् ॥
  translit: |-
    satyena dhāryate pṛthvī satyena tapate raviḥ
    satyena vāti vāyuśca sarvaṃ satye pratiṣṭhitam
  wordMeanings:
    - word: सत्येन
      hi: सत्य से
      en: by truth
    - word: धार्यते
      hi: थामी जाती है
      en: is held up
    - word: पृथ्वी
      hi: धरती
      en: the earth
    - word: सत्येन
      hi: सत्य से
      en: by truth
    - word: तपते
      hi: तपता है
      en: gives warmth
    - word: रविः
      hi: सूरज
      en: the sun
    - word: सत्येन
      hi: सत्य से
      en: by truth
    - word: वाति
      hi: बहती है
      en: blows
    - word: वायुः
      hi: हवा
      en: the wind
    - word: च
      hi: और
      en: and
    - word: सर्वम्
      hi: सब कुछ
      en: everything
    - word: सत्ये
      hi: सत्य पर
      en: on truth
    - word: प्रतिष्ठितम्
      hi: टिका हुआ है
      en: rests
  meaning:
    hi: सत्य से धरती टिकी है, सत्य से सूरज तपता है और सत्य से हवा बहती है। सब कुछ सत्य पर ही टिका है।
    en: Truth holds up the earth, truth makes the sun shine, and truth makes the wind blow. Everything rests on truth.
  source:
    hi: चाणक्यनीति 5.19
    en: Chanakya Niti 5.19
  edition: Chanakya-niti-darpana in 17 chapters (E-bharati Sampat 4111); adhyaya.verse
practice:
  hi: आज मुझसे कोई गलती हो, तो मुझे पूछे जाने से पहले खुद बताना है।
  en: If I make a mistake today, I will own up before I am asked.
homeTask:
  hi: किसी से ली हुई एक चीज़ लौटाओ और उसकी हालत सच-सच बताओ।
  en: Return something you borrowed, and say truthfully what state it is in.
questions:
  - key: q1
    prompt:
      hi: पेमा की कक्षा में किताबों की खुली अलमारी है। न कोई पहरा देता है, न हिसाब रखता है। वह कैसे चल पाती है?
      en: Pema’s class has an open bookshelf that nobody guards or checks. What keeps it going?
    options:
      - hi: जुर्माने के डर से
        en: Fear of a fine
      - hi: मॉनिटर के पहरे से
        en: The monitor’s watch
      - hi: रजिस्टर के हिसाब से
        en: A careful register
      - hi: आपसी भरोसे से
        en: Trust in each other
    correctIndex: 3
    explanation:
      hi: सब सच बोलें और किताब लौटाएँ, तभी ऐसी अलमारी चल सकती है।
      en: Such a shelf works only while everyone is honest.
  - key: q2
    prompt:
      hi: कक्षा की खोई किताब पेमा के पास है, पर बच्चे नीमा का नाम ले रहे हैं। पेमा चुप रहे, तो क्या होगा?
      en: Pema has the missing class book, but the children suspect Nima. What will happen if Pema keeps quiet?
    options:
      - hi: अलमारी में नई किताबें आएँगी
        en: The shelf will get new books
      - hi: सबका भरोसा बढ़ जाएगा
        en: Everyone’s trust will grow
      - hi: दोष बेकसूर पर आएगा
        en: The wrong child is blamed
      - hi: किसी पर कोई असर नहीं होगा
        en: Nobody will be affected
    correctIndex: 2
    explanation:
      hi: सच छिपाने से बेकसूर नीमा पर शक बना रहेगा और सबका भरोसा टूटेगा।
      en: Hiding the truth leaves Nima under suspicion and breaks everyone’s trust.
  - key: q3
    prompt:
      hi: “सर्वं सत्ये प्रतिष्ठितम्” का क्या अर्थ है?
      en: What does “sarvaṃ satye pratiṣṭhitam” mean?
    options:
      - hi: सब कुछ सत्य पर टिका है
        en: Everything rests on truth
      - hi: सबका सत्य अलग होता है
        en: Each has a different truth
      - hi: सत्य सबसे छिपा रहता है
        en: Truth is hidden from all
      - hi: सत्य सबको कड़वा लगता है
        en: Everyone finds truth bitter
    correctIndex: 0
    explanation:
      hi: प्रतिष्ठितम् यानी टिका हुआ। श्लोक सत्य को सबका आधार कहता है।
      en: Pratiṣṭhitam means resting on. Truth is called the base of everything.
  - key: q4
    prompt:
      hi: दोस्त का पेन तुमसे टूट गया और उसे पता नहीं। भरोसा कैसे बचेगा?
      en: You broke a friend’s pen and she does not know. What will keep her trust?
    options:
      - hi: चुपके से वापस रखने से
        en: Slipping it back in her bag
      - hi: बताकर भरपाई करने से
        en: Owning up and making it good
      - hi: पहले से टूटा बताने से
        en: Saying it was already broken
      - hi: उसके भूलने तक रुकने से
        en: Waiting until she forgets
    correctIndex: 1
    explanation:
      hi: पेन दूसरा आ सकता है, पर झूठ से टूटा भरोसा मुश्किल से लौटता है।
      en: A pen can be replaced. Trust lost through a lie is harder to restore.
