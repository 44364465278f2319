topicId: 1
order: 1
title:
  hi: लूडो की गोटी
  en: The ludo piece
pictureDescription:
  hi: आरव लूडो की गोटी हाथ में लेकर दादाजी को सच बता रहा है।
  en: Aarav holds out his ludo piece and tells Dadaji the truth.
story:
  hi: |-
    दादाजी ने आरव को एक सिक्का दिखाया। “देखो, शेरों के नीचे लिखा है, सच ही जीतता है।”

    फिर लूडो जमा। खट-खट, आए तीन। आरव ने चुपके से गोटी पाँच घर बढ़ा दी। पेट में कुछ गुड़-गुड़ होने लगा।

    “दादाजी, मैं दो घर ज़्यादा चला।” गोटी पीछे आई। टक, टक।

    बाज़ी दादाजी ने जीती। पर आरव की गुड़-गुड़ गायब थी!
  en: |-
    Dadaji showed Aarav a coin. “Look under the lions. It says that truth wins.”

    Then they played ludo. Rattle, rattle, three! Aarav quietly moved five squares. His tummy went wibble, wobble.

    “Dadaji, I moved two extra.” Back went the piece. Tap, tap.

    Dadaji won the game. But the wobble in Aarav’s tummy was gone!
verse:
  devanagari: सत्यमेव जयते नानृतम् ।
  translit: satyameva jayate nānṛtam
  wordMeanings:
    - word: सत्यम्
      hi: सच
      en: truth
    - word: एव
      hi: ही
      en: alone
    - word: जयते
      hi: जीतता है
      en: wins
    - word: न
      hi: नहीं
      en: not
    - word: अनृतम्
      hi: झूठ
      en: a lie
  meaning:
    hi: सच की ही जीत होती है, झूठ की नहीं।
    en: It is truth that wins, not a lie.
  source:
    hi: मुण्डक उपनिषद् 3.1.6
    en: Mundaka Upanishad 3.1.6
  edition: Advaita Sharada text; mundaka.khanda.mantra
practice:
  hi: आज मुझे हर खेल सच्चाई से खेलना है।
  en: Today I will play every game honestly.
homeTask:
  hi: घर में किसी के साथ एक खेल खेलो और हर चाल सही-सही गिनो।
  en: Play a game with someone at home and count every move honestly.
questions:
  - key: q1
    prompt:
      hi: आरव की तरह तुमने लूडो की गोटी दो घर ज़्यादा बढ़ा दी। अब क्या करना ठीक है?
      en: Like Aarav, you moved two extra squares in ludo. What should you do now?
    options:
      - hi: चुप रह जाना
        en: Say nothing at all
        picture: stay-silent
      - hi: सच बताना
        en: Tell the truth
        picture: admit-mistake
      - hi: उठकर भाग जाना
        en: Get up and run off
        picture: run-away
    correctIndex: 1
    explanation:
      hi: सच बताने से खेल फिर सबके लिए बराबर हो जाता है।
      en: Telling the truth makes the game fair again.
  - key: q2
    prompt:
      hi: “सत्यमेव जयते” किस पर लिखा होता है?
      en: Where can you find the words “Satyameva jayate”?
    options:
      - hi: गेंद पर
        en: On a ball
        picture: ball
      - hi: पत्तों पर
        en: On leaves
        picture: leaves
      - hi: सिक्के पर
        en: On a coin
        picture: coin
    correctIndex: 2
    explanation:
      hi: हमारे सिक्कों पर शेरों के नीचे यह लिखा है। इसका अर्थ है, सच ही जीतता है।
      en: They are under the lions on our coins. They mean that truth alone wins.
  - key: q3
    prompt:
      hi: तुमसे मटका टूट गया। किसी ने नहीं देखा। क्या करना ठीक है?
      en: You broke a pot. Nobody saw. What should you do?
    options:
      - hi: माँ को बता देना
        en: Go and tell Mother
        picture: admit-mistake
      - hi: बहन का नाम लगाना
        en: Blame your sister
        picture: blame-other
      - hi: कहीं छिप जाना
        en: Hide somewhere
        picture: hide
    correctIndex: 0
    explanation:
      hi: कोई देखे या न देखे, अपनी गलती खुद बताना ही सच्चाई है।
      en: Being truthful means owning up even when nobody saw.
