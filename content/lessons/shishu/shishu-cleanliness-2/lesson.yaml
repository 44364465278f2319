topicId: 4
order: 2
title:
  hi: रज़ाई में दो हाथ
  en: Two hands in a quilt
pictureDescription:
  hi: शिमला की ठंडी सुबह में पीहू बिस्तर पर बैठकर पापा के साथ अपनी हथेलियाँ देख रही है।
  en: On a cold Shimla morning, Pihu sits up in bed and looks at her palms with Papa.
story:
  hi: |-
    शिमला की सुबह। ठंडी, ठंडी, ठंडी! पीहू रज़ाई में घुसी रही। “मैं नहीं उठूँगी।”

    पापा बोले, “अच्छा, बस हाथ बाहर निकालो। आज ये क्या-क्या करेंगे?”

    दो हथेलियाँ बाहर आईं। पीहू ने उन्हें देखा। “ये चित्र बनाएँगे। ये चिड़ियों को दाना देंगे।”

    “और सबसे पहले?”

    “दाँत चमकाएँगे!”

    ठंड अब भी थी। पर हाथ चल पड़े, तो पैरों को भी जाना पड़ा।
  en: |-
    Morning in Shimla. Cold, cold, cold! Pihu stayed under her quilt. “I won’t get up.”

    “Just bring out your hands,” said Papa. “What will they do today?”

    Out came two palms. Pihu looked at them. “They will draw. They will feed the birds.”

    “And first of all?”

    “Brush my teeth!”

    It was still cold. But her hands were going, so her feet had to go too.
verse:
  devanagari: कराग्रे वसते लक्ष्मीः करमध्ये सरस्वती ।
  translit: karāgre vasate lakṣmīḥ karamadhye sarasvatī
  wordMeanings:
    - word: कराग्रे
      hi: हाथ के अगले भाग में
      en: at the tip of the hand
    - word: वसते
      hi: रहती हैं
      en: lives
    - word: लक्ष्मीः
      hi: लक्ष्मी, सुख-समृद्धि की देवी
      en: Lakshmi, goddess of good fortune
    - word: करमध्ये
      hi: हथेली के बीच में
      en: in the middle of the hand
    - word: सरस्वती
      hi: सरस्वती, विद्या की देवी
      en: Saraswati, goddess of learning
  meaning:
    hi: 'सुबह उठकर हम अपने हाथ देखते हैं और कहते हैं: उँगलियों के सिरों पर लक्ष्मी जी रहती हैं और हथेली के बीच में सरस्वती जी।'
    en: 'On waking, we look at our hands and say: Lakshmi lives in the fingertips, and Saraswati in the middle of the palm.'
  source:
    hi: पारंपरिक प्रातःस्मरण श्लोक (‘सुभाषितानि’ संग्रह)
    en: Traditional morning verse (Subhashitani anthology)
  edition: Subhashitani, contributed by the National Sanskrit University, Tirupati (E-bharati Sampat 4122); first half
practice:
  hi: आज मुझे अपनी हथेलियाँ देखकर एक अच्छा काम सोचना है।
  en: Today I will look at my palms and think of one good thing to do.
homeTask:
  hi: सुबह उठकर हथेलियाँ देखो, एक अच्छा काम बताओ और दाँत साफ़ करो।
  en: On waking, look at your palms, name one good deed and brush your teeth.
questions:
  - key: q1
    prompt:
      hi: पीहू की तरह तुम्हारी नींद अभी खुली है। इनमें से पहले क्या करना है?
      en: Like Pihu, you have just woken up. Which of these comes first?
    options:
      - hi: मीठा लड्डू खाना
        en: Eating a laddu
        picture: eat-one-sweet
      - hi: दाँत साफ़ करना
        en: Brushing teeth
        picture: brush-teeth
      - hi: टीवी देखना
        en: Watching television
        picture: watch-tv
    correctIndex: 1
    explanation:
      hi: सुबह दाँत साफ़ करने से मुँह साफ़ और ताज़ा रहता है।
      en: Brushing in the morning keeps your mouth clean and fresh.
  - key: q2
    prompt:
      hi: “कराग्रे वसते लक्ष्मीः” बोलते समय हम क्या देखते हैं?
      en: What do we look at when we say “Karagre vasate Lakshmih”?
    options:
      - hi: अपने पैर
        en: Our feet
        picture: foot
      - hi: उगता सूरज
        en: The rising sun
        picture: sun
      - hi: अपने हाथ
        en: Our hands
        picture: hand
    correctIndex: 2
    explanation:
      hi: कर का अर्थ है हाथ। इन्हीं से हम दिन भर अच्छे काम करते हैं।
      en: Kara means hand. Our hands do good work all day.
  - key: q3
    prompt:
      hi: सुबह घड़ी बजी। आज स्कूल है। क्या करना ठीक है?
      en: The alarm rings on a school morning. What should you do?
    options:
      - hi: बिस्तर से उठ जाना
        en: Get up out of bed
        picture: wake-up
      - hi: फिर सो जाना
        en: Go back to sleep
        picture: sleep
      - hi: फ़ोन चलाते रहना
        en: Play on the phone
        picture: play-phone
    correctIndex: 0
    explanation:
      hi: समय पर उठने से आराम से तैयार हो सकते हैं।
      en: Getting up on time lets you get ready without a rush.
