topicId: 5
order: 1
title:
  hi: टेढ़ा बटन
  en: The crooked button
pictureDescription:
  hi: छात्रावास के कमरे में स्तानज़िन अपनी कमीज़ पर ख़ुद बटन टाँक रहा है।
  en: In his hostel room, Stanzin sews a button on his own shirt.
story:
  hi: |-
    लेह के छात्रावास में स्तानज़िन का पहला महीना इंतज़ार में बीता। मोज़े तब धुलते जब चचेरे भाई को फ़ुरसत होती। पढ़ाई तब होती जब रिगज़िन अपनी कॉपी देता। गाँव में दादी सब कर देती थीं, और उसे कभी पता ही नहीं चला था कि ये भी काम हैं।

    फिर कमीज़ का बटन टूटा। सुई चलाना कमरे में सिर्फ़ दोरजे को आता था। “टाँक दूँगा,” वह बोला, “पर इतवार की खीर मेरी।” खीर चली गई। सोमवार को जवाब मिला, “कल।” मंगल को, “पहले मेरी बाल्टी भर ला।”

    बुधवार को सब बर्फ़ पर हॉकी खेलने गए। स्तानज़िन दोरजे की बाल्टी लिए गलियारे में खड़ा था। उसने बाल्टी को देखा, फिर अपनी कमीज़ को। इतना सब, एक बटन के लिए?

    वह वार्डन के पास गया। “टाँकिए मत, बस एक बार दिखा दीजिए।”

    धागा सातवीं बार में सुई में गया। उँगली दो बार चुभी। एक बार कमीज़ का आगा-पीछा साथ सिल गया और सब उधेड़ना पड़ा। खेल ख़त्म होने तक बटन लग गया, नीले धागे से, थोड़ा टेढ़ा।

    रात को दोरजे ने कहा, “कल पक्का। बस मेरे जूते...”

    “हो गया,” स्तानज़िन बोला। वह मोज़े भिगो रहा था। पानी बर्फ़ जैसा था, और वह गुनगुना रहा था।
  en: |-
    Stanzin spent his first month at the hostel in Leh waiting. His socks got washed when his cousin had time. He studied when Rigzin lent him notes. In the village Grandmother had done everything, and he had never noticed that these things were work.

    Then a shirt button came off. Only Dorje could sew. “I’ll do it,” he said, “for your Sunday pudding.” The pudding went. On Monday he said, “Tomorrow.” On Tuesday, “Fill my bucket first.”

    On Wednesday everyone went to play ice hockey. Stanzin stood in the corridor with Dorje’s bucket. He looked at the bucket, then at his shirt. All this, for a button?

    He went to the warden. “Please don’t do it for me. Just show me once.”

    Threading the needle took seven tries. He pricked himself twice, sewed the front of the shirt to the back, and had to unpick it. By the time the game ended, the button was on, in blue thread and slightly crooked.

    “Tomorrow, definitely,” Dorje said that night. “If you just polish my...”

    “It’s done,” said Stanzin. He was soaking his socks. The water was freezing, and he was humming.
verse:
  devanagari: |-
    सर्वं परवशं दुःखं सर्वमात्मवशं सुखम् ।
    एतद्विद्यात्समासेन लक्षणं सुखदुःखयोः ॥
  translit: |-
    sarvaṃ paravaśaṃ duḥkhaṃ sarvamātmavaśaṃ sukham
    etadvidyātsamāsena lakṣaṇaṃ sukhaduḥkhayoḥ
  wordMeanings:
    - word: सर्वम्
      hi: सब कुछ
      en: everything
    - word: परवशम्
      hi: जो दूसरे के वश में है
      en: in another's control
    - word: दुःखम्
      hi: दुःख है
      en: is sorrow
    - word: सर्वम्
      hi: सब कुछ
      en: everything
    - word: आत्मवशम्
      hi: जो अपने वश में है
      en: in one's own control
    - word: सुखम्
      hi: सुख है
      en: is happiness
    - word: एतत्
      hi: इसे
      en: this
    - word: विद्यात्
      hi: जानना चाहिए
      en: one should know
    - word: समासेन
      hi: संक्षेप में
      en: in brief
    - word: लक्षणम्
      hi: लक्षण, पहचान
      en: as the mark
    - word: सुखदुःखयोः
      hi: सुख और दुःख का
      en: of happiness and sorrow
  meaning:
    hi: जो कुछ दूसरों के वश में है, वह दुःख है; जो कुछ अपने वश में है, वह सुख है। संक्षेप में सुख और दुःख की यही पहचान समझनी चाहिए।
    en: Whatever lies in another's control brings sorrow; whatever lies in your own brings happiness. Know this, in brief, as the mark of happiness and sorrow.
  source:
    hi: गरुडपुराण 1.113.61
    en: Garuda Purana 1.113.61
  edition: Venkateshwara Press edition; the verse is also Manusmriti 4.160
reflection:
  hi: किस छोटे काम के लिए तुम्हें रोज़ किसी की राह देखनी पड़ती है? उसे सीख लेने से क्या बदलेगा?
  en: Which small job keeps you waiting for someone else? What would change if you learned it?
practice:
  hi: आज मुझे अपना एक ऐसा काम ख़ुद करना है जो हमेशा कोई और करता है।
  en: Today I will do one job of mine that somebody else always does for me.
homeTask:
  hi: किसी बड़े से बटन टाँकना या मोज़े धोना सीखो, फिर ख़ुद करके दिखाओ।
  en: Learn from an adult how to sew on a button or wash your socks, then do it yourself.
questions:
  - key: q1
    prompt:
      hi: स्तानज़िन का ख़ुद टाँका बटन टेढ़ा था। फिर भी वह ख़ुश क्यों था?
      en: The button Stanzin sewed on by himself was crooked. Why was he happy anyway?
    options:
      - hi: अब वह किसी का मोहताज नहीं था
        en: He no longer depended on anyone
      - hi: वार्डन ने उसे इनाम दिया था
        en: The warden had given him a prize
      - hi: अब वह दूसरों से खीर ले सकता था
        en: He could now charge others pudding
      - hi: उसे नई कमीज़ मिलने वाली थी
        en: He was about to get a new shirt
    correctIndex: 0
    explanation:
      hi: काम अपने हाथ में आते ही इंतज़ार और ख़ुशामद दोनों ख़त्म हो गए।
      en: Once the job was in his own hands, the waiting and the favours ended.
  - key: q2
    prompt:
      hi: “सर्वमात्मवशं सुखम्” के अनुसार सुख किसमें है?
      en: According to “sarvamātmavaśaṃ sukham”, where does happiness lie?
    options:
      - hi: जो बिना मेहनत मिले
        en: In what comes without effort
      - hi: जो अपने वश में हो
        en: In what you control yourself
      - hi: जो दूसरे कर दें
        en: In what others do for you
      - hi: जो सबसे महँगा हो
        en: In what costs the most money
    correctIndex: 1
    explanation:
      hi: आत्मवश यानी अपने वश में। यही सुख की पहचान बताई गई है।
      en: Ātmavaśa means in one’s own control, which is called the mark of happiness.
  - key: q3
    prompt:
      hi: “सर्वं परवशं दुःखम्।” इनमें से कौन “परवश” है?
      en: “Sarvaṃ paravaśaṃ duḥkham.” Which student is “paravaśa”?
    options:
      - hi: जो अपना बस्ता रात को ही लगा ले
        en: One who packs her bag the night before
      - hi: जो शब्दकोश में ख़ुद अर्थ खोज ले
        en: One who looks up words in a dictionary
      - hi: जो छोटे भाई को फीते बाँधना सिखाए
        en: One who teaches a brother to tie his laces
      - hi: जो दोस्त की कॉपी बिना पढ़ ही न सके
        en: One who can’t study without a friend’s notes
    correctIndex: 3
    explanation:
      hi: परवश वह है जिसका काम दूसरे की मर्ज़ी पर टिका हो।
      en: Paravaśa describes someone whose work hangs on another person’s will.
  - key: q4
    prompt:
      hi: तुम्हारी साइकिल की चेन बार-बार उतरती है। कौन-सी मदद तुम्हें स्वावलंबी बनाएगी?
      en: Your bicycle chain keeps slipping off. Which request makes you more self-reliant?
    options:
      - hi: “इसे रोज़ चढ़ा दिया कीजिए।”
        en: “Fix it for me every day.”
      - hi: “मुझे स्कूल छोड़ आया कीजिए।”
        en: “Drop me at school instead.”
      - hi: “इसे चढ़ाना सिखा दीजिए।”
        en: “Show me how to fix it.”
      - hi: “अपनी साइकिल दे दीजिए।”
        en: “Lend me your own bicycle.”
    correctIndex: 2
    explanation:
      hi: स्वावलंबन में मदद माँगना मना नहीं है। ऐसी मदद माँगो जिससे काम आ जाए।
      en: Self-reliance does not forbid asking for help. Ask for the kind that teaches you.
