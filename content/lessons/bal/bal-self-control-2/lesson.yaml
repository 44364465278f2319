topicId: 6
order: 2
title:
  hi: एक जैसे दो डिब्बे
  en: Two boxes alike
pictureDescription:
  hi: जुनाली को अपने बस्ते में ज्यामिति का डिब्बा मिल गया है, और वैसा ही डिब्बा प्रांजल के हाथ में है।
  en: Junali finds her geometry box in her own bag, while Pranjal holds one just like it.
story:
  hi: |-
    नीला डिब्बा, ऊपर पीला तारा। जुनाली का नया ज्यामिति का डिब्बा प्रांजल के हाथ में था! मामा ने कल ही जोरहाट के बाज़ार से दिलाया था।

    “छीन ले,” सहेली फुसफुसाई। “सबके सामने बोल, चोर!” जुनाली खड़ी हो गई। शब्द होंठों तक आ चुका था। फिर उसने सोचा, मैंने इसे लेते हुए देखा तो नहीं।

    वह बैठी और बस्ता टटोलने लगी। आगे की जेब खाली। किताबों के बीच भी नहीं। “देखा!” सहेली बोली। जुनाली ने आखिर में खाने का डिब्बा उठाया। उसके नीचे पीला तारा चमक रहा था।

    तभी प्रांजल मुड़ा। “अरे, तुम्हारा भी यही है! मैंने दो महीने पैसे जोड़कर लिया है।” जुनाली का दिल अब भी धड़क रहा था। “बहुत सुंदर है,” वह बोली। “चलो, दोनों पर नाम लिख लें।”
  en: |-
    A blue box with a yellow star. Junali’s new geometry box was in Pranjal’s hand! Her uncle had bought it in the Jorhat market only yesterday.

    “Grab it,” whispered her friend. “Call him a thief!” Junali stood up. The word was on her lips. Then she thought, I never saw him take it.

    She sat down and searched her bag. It was not in the front pocket, or between the books. “See!” said her friend. Last of all, Junali lifted her tiffin. Underneath shone a yellow star.

    Just then Pranjal turned round. “You’ve got the same one! I saved for two months to buy mine.” Junali’s heart was still thumping. “It’s lovely,” she said. “Let’s write our names on them.”
verse:
  devanagari: अपरीक्ष्य न कर्तव्यं कर्तव्यं सुपरीक्षितम् ।
  translit: aparīkṣya na kartavyaṃ kartavyaṃ suparīkṣitam
  wordMeanings:
    - word: अपरीक्ष्य
      hi: बिना जाँचे-परखे
      en: without checking
    - word: न
      hi: नहीं
      en: not
    - word: कर्तव्यम्
      hi: करना चाहिए
      en: should be done
    - word: कर्तव्यम्
      hi: करना चाहिए
      en: should be done
    - word: सुपरीक्षितम्
      hi: अच्छी तरह जाँचा-परखा काम
      en: what has been checked well
  meaning:
    hi: बिना जाँचे-परखे कोई काम नहीं करना चाहिए। जो करना हो, अच्छी तरह जाँच-परखकर करो।
    en: Do nothing without checking first. Look into it well, and then act.
  source:
    hi: पञ्चतन्त्र, अपरीक्षितकारक 17
    en: Panchatantra, Aparikshitakaraka 17
  edition: Ramchandra Jha's edition (Chowkhamba Vidyabhavan), 5.17 in the GRETIL e-text
practice:
  hi: आज किसी को दोष देने से पहले मुझे पूरी बात जाँचनी है।
  en: Today I will check the facts before I blame anyone.
homeTask:
  hi: कोई चीज़ न मिले, तो किसी से पूछने से पहले तीन जगह खुद ढूँढो।
  en: When you cannot find something, look in three places before asking anyone.
questions:
  - key: q1
    prompt:
      hi: जुनाली को प्रांजल के हाथ में बिलकुल अपने जैसा डिब्बा दिखता है। उसे सबसे पहले क्या करना चाहिए?
      en: Junali sees Pranjal holding a box just like hers. What should she do first?
    options:
      - hi: अपना बस्ता जाँचे
        en: Check her own bag
      - hi: उसके हाथ से डिब्बा छीने
        en: Snatch it from his hand
      - hi: शिक्षिका से शिकायत करे
        en: Complain to the teacher
      - hi: चुपके से उसका बस्ता खोले
        en: Secretly search his bag
    correctIndex: 0
    explanation:
      hi: दो डिब्बे एक जैसे हो सकते हैं। पहले जाँच लेने से झूठा आरोप नहीं लगता।
      en: Two boxes can look alike. Checking first prevents a false accusation.
  - key: q2
    prompt:
      hi: “अपरीक्ष्य न कर्तव्यम्” क्या सिखाता है?
      en: What does “aparīkṣya na kartavyam” teach?
    options:
      - hi: परीक्षा से कभी मत डरो
        en: Never be afraid of exams
      - hi: अपना काम कल पर मत टालो
        en: Do not put off your duties
      - hi: बिना जाँचे कुछ मत करो
        en: Do nothing without checking
      - hi: किसी पर भरोसा मत करो
        en: Do not trust anybody
    correctIndex: 2
    explanation:
      hi: अपरीक्ष्य यानी बिना जाँचे-परखे।
      en: Aparīkṣya means without examining.
  - key: q3
    prompt:
      hi: “सुपरीक्षितम्” कैसा काम है?
      en: What kind of action is “suparīkṣitam”?
    options:
      - hi: जल्दी में किया हुआ
        en: Done in a hurry
      - hi: सबसे छिपाया हुआ
        en: Kept secret
      - hi: दूसरों से कराया हुआ
        en: Left to others
      - hi: अच्छी तरह परखा हुआ
        en: Well examined
    correctIndex: 3
    explanation:
      hi: सु यानी अच्छी तरह और परीक्षित यानी परखा हुआ।
      en: Su means well, and parīkṣita means examined.
  - key: q4
    prompt:
      hi: एक अनजान संदेश कहता है कि कल स्कूल बंद है। क्या करना चाहिए?
      en: A message from an unknown number says school is shut tomorrow. What should you do?
    options:
      - hi: सब दोस्तों को भेज देना
        en: Forward it to your friends
      - hi: बड़ों से कहकर स्कूल से पूछना
        en: Have an adult ask the school
      - hi: मानकर घर पर रुक जाना
        en: Believe it and stay home
      - hi: भेजने वाले को अपना पता देना
        en: Send back your home address
    correctIndex: 1
    explanation:
      hi: खबर मानने या फैलाने से पहले सही जगह से जाँचनी चाहिए।
      en: Check news with the right source before believing or spreading it.
