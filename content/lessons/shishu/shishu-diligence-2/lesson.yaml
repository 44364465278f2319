topicId: 5
order: 2
title:
  hi: एक बार और!
  en: Once more!
pictureDescription:
  hi: जीत साइकिल चलाकर अपनी बड़ी बहन की ओर जा रहा है और वह दोनों हाथ उठाकर खुशी मना रही है।
  en: Jeet rides his bicycle towards his big sister, who cheers with both arms up.
story:
  hi: |-
    जीत साइकिल पर बैठा। डगमग, डगमग, धड़ाम! उसने धूल झाड़ी। “एक बार और!”

    डगमग, डगमग, धड़ाम! “एक बार और!”

    तीसरी बार आँसू आ गए। दीदी ने पूछा, “रख दें साइकिल?” जीत ने नाक पोंछी। “एक बार और।”

    अमृतसर में शाम होने लगी। डगमग, डगमग, सर्र! साइकिल आँगन के पार, दीदी तक पहुँच गई।

    अब दीदी बोलीं, “एक बार और!”
  en: |-
    Jeet climbed on his bicycle. Wibble, wobble, bump! He dusted himself off. “Once more!”

    Wibble, wobble, bump! “Once more!”

    The third bump brought tears. “Shall we stop?” asked Didi. Jeet wiped his nose. “Once more.”

    Evening came to Amritsar. Wibble, wobble, whoosh! He rode across the courtyard, all the way to his sister.

    Now it was Didi who shouted, “Once more!”
verse:
  devanagari: नास्त्युत्साहात्परं बलम् ।
  translit: nāstyutsāhātparaṃ balam
  wordMeanings:
    - word: न
      hi: नहीं
      en: not
    - word: अस्ति
      hi: है
      en: there is
    - word: उत्साहात्
      hi: उत्साह से
      en: than eagerness to try
    - word: परम्
      hi: बढ़कर
      en: greater
    - word: बलम्
      hi: बल, ताकत
      en: strength
  meaning:
    hi: उत्साह से बढ़कर कोई ताकत नहीं है।
    en: No strength is greater than being eager to try.
  source:
    hi: वाल्मीकि रामायण, किष्किन्धाकाण्ड 1.121
    en: Valmiki Ramayana, Kishkindha Kanda 1.121
  edition: Vulgate numbering (1.122 in some editions); not in the main text of the Baroda critical edition
  variantNote: The e-text writes the same words with the sandhi undone (नास्ति उत्साहात् परम् बलम्); the usual sandhi is restored here.
practice:
  hi: आज कोई काम न बने, तो मुझे एक बार और कोशिश करनी है।
  en: If something is hard today, I will try once more.
homeTask:
  hi: कोई कठिन काम चुनो, जैसे गेंद लपकना, और तीन बार कोशिश करो।
  en: Pick something tricky, like catching a ball, and try it three times.
questions:
  - key: q1
    prompt:
      hi: जीत साइकिल से गिरा, पर चोट नहीं लगी। सीखने के लिए क्या करना होगा?
      en: Jeet fell off his bicycle but is not hurt. What will help him learn?
    options:
      - hi: साइकिल छोड़ देना
        en: Give up cycling
        picture: leave-bicycle
      - hi: घर में टीवी देखना
        en: Watch television instead
        picture: watch-tv
      - hi: साइकिल फिर से चलाना
        en: Get on and ride again
        picture: cycle
    correctIndex: 2
    explanation:
      hi: हर नई कोशिश से साइकिल थोड़ी और सधती है।
      en: Every new try makes him a little steadier.
  - key: q2
    prompt:
      hi: उत्साह सबसे बड़ा बल है। इनमें उत्साह किसमें है?
      en: Utsaha, being eager to try, is the greatest strength. Who has it?
    options:
      - hi: जो अधूरा छोड़ जाए
        en: One who leaves it half done
        picture: leave-toys
      - hi: जो फिर से बनाए
        en: One who builds again
        picture: build-blocks
      - hi: जो बस बैठा रहे
        en: One who just sits
        picture: stay-seated
    correctIndex: 1
    explanation:
      hi: उत्साह यानी खुशी-खुशी फिर कोशिश करना।
      en: Utsaha means being glad to try, again and again.
  - key: q3
    prompt:
      hi: तुम्हारी गेंद गोल में नहीं गई। अब क्या करना ठीक है?
      en: Your kick missed the goal. What should you do now?
    options:
      - hi: फिर कोशिश करना
        en: Try another kick
        picture: play-alone
      - hi: दूसरे को दोष देना
        en: Blame someone else
        picture: blame-other
      - hi: मुँह फुला लेना
        en: Stand and sulk
        picture: sulk
    correctIndex: 0
    explanation:
      hi: बार-बार कोशिश करने से निशाना पक्का होता है।
      en: Trying again and again makes your aim better.
