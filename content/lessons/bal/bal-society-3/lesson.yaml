topicId: 8
order: 3
title:
  hi: गली का पुस्तकालय
  en: The library in the lane
pictureDescription:
  hi: सिमरन घर के बाहर किताबों के डिब्बे से एक छोटी बच्ची को किताब दे रही है और दादाजी देख रहे हैं।
  en: Outside her house, Simran lends a little girl a book from her box while her grandfather looks on.
story:
  hi: |-
    पटियाला के पास गेहूँ कट चुका था। दादाजी ने पहली पाँच बोरियाँ लंगर के लिए अलग रखीं। सिमरन बोली, “इतनी मेहनत से उगाया, और दे दिया?” वे हँसे, “इसीलिए तो इतनी मेहनत की, पुत्तर।”

    सिमरन की भी एक फ़सल थी, कहानियों की बाईस किताबें। वह किसी को उन्हें छूने तक नहीं देती थी। पड़ोस की गुड्डी रोज़ खिड़की से उन्हें ताकती थी।

    रविवार को सिमरन ने किताबें डिब्बे में भरकर दरवाज़े के बाहर रख दीं। सबसे प्यारी किताब उसने पीछे छिपाई, फिर वह भी रख दी। गुड्डी वही ले गई। किताब लौटी, तो एक पन्ने पर अचार का दाग था। सिमरन को रोना आया, पर तभी गुड्डी ने पूरी कहानी ज़बानी सुना दी।

    महीने भर बाद दादाजी ने पूछा, “कितनी बचीं?” “बाईस ही हैं,” सिमरन बोली। “पर अब चालीस बच्चों की हैं।”
  en: |-
    The wheat was in, near Patiala. Dadaji set aside the first five sacks for the langar, the community kitchen. “All that work, and you give it away?” asked Simran. “That’s why I worked so hard,” he laughed.

    Simran had a harvest too, of twenty-two storybooks. She let nobody touch them. Little Guddi often gazed at them through the window.

    On Sunday, Simran put them in a box outside the door. She held back her favourite, then added that too. Guddi chose it, and returned it with a pickle stain. Simran nearly cried. Then Guddi told her the whole story by heart.

    “How many are left?” Dadaji asked a month later. “Still twenty-two,” said Simran. “But now they belong to forty children.”
verse:
  devanagari: शतहस्त समाहर सहस्रहस्त सं किर ।
  translit: śatahasta samāhara sahasrahasta saṃ kira
  wordMeanings:
    - word: शतहस्त
      hi: हे सौ हाथों वाले
      en: O you with a hundred hands
    - word: समाहर
      hi: इकट्ठा करो
      en: gather
    - word: सहस्रहस्त
      hi: हे हज़ार हाथों वाले
      en: O you with a thousand hands
    - word: सम्
      hi: भरपूर
      en: fully
    - word: किर
      hi: बिखेरो, बाँटो
      en: scatter, share out
  meaning:
    hi: सौ हाथों से इकट्ठा करो और हज़ार हाथों से बाँटो।
    en: Gather with a hundred hands, and share with a thousand.
  source:
    hi: अथर्ववेद 3.24.5
    en: Atharvaveda 3.24.5
  edition: Shaunaka recension
practice:
  hi: आज मुझे अपनी एक प्यारी चीज़ किसी और के साथ बाँटनी है।
  en: Today I will let someone else enjoy one good thing of mine.
homeTask:
  hi: अच्छी हालत वाली एक किताब या खिलौना चुनो और बड़ों से पूछकर किसी को दो।
  en: Choose a book or toy in good condition and, with permission, give it to someone.
questions:
  - key: q1
    prompt:
      hi: दादाजी अपना अच्छा गेहूँ सबके साथ बाँटते हैं। सिमरन अपनी किताबों से ऐसा ही काम कैसे करे?
      en: Dadaji shares his good wheat with everyone. How can Simran do the same with her books?
    options:
      - hi: उन्हें ऊँचे दाम पर बेच दे
        en: Sell them at a high price
      - hi: केवल फटी हुई किताबें बाँट दे
        en: Give away only the torn ones
      - hi: गली के बच्चों को पढ़ने दे
        en: Lend them to other children
      - hi: अलमारी में बंद कर दे
        en: Lock them in a cupboard
    correctIndex: 2
    explanation:
      hi: अपनी अच्छी चीज़ दूसरों के काम आने देना ही सच्चा बाँटना है।
      en: Real sharing means letting others enjoy the good things we have.
  - key: q2
    prompt:
      hi: '“शतहस्त समाहर सहस्रहस्त सं किर”: सौ हाथों से जुटाओ, और बाँटो कितने हाथों से?'
      en: '“Śatahasta samāhara sahasrahasta saṃ kira”: gather with a hundred hands, and share with how many?'
    options:
      - hi: दस
        en: Just ten
      - hi: हज़ार
        en: A thousand
      - hi: पचास
        en: About fifty
      - hi: सौ
        en: Another hundred
    correctIndex: 1
    explanation:
      hi: सहस्र यानी हज़ार। बाँटने का उत्साह जुटाने से भी बड़ा हो।
      en: Sahasra is a thousand. Be even more eager to share than to gather.
  - key: q3
    prompt:
      hi: “सौ हाथों से जुटाओ, हज़ार हाथों से बाँटो” का क्या भाव है?
      en: What is meant by “gather with a hundred hands, share with a thousand”?
    options:
      - hi: खूब मेहनत करो, खुलकर बाँटो
        en: Work hard and give generously
      - hi: कम कमाओ, ज़्यादा खर्च करो
        en: Earn little and spend a lot
      - hi: अपना काम दूसरों से कराओ
        en: Get others to do your work
      - hi: जो मिले, सँभालकर छिपा लो
        en: Store away all that you get
    correctIndex: 0
    explanation:
      hi: मंत्र मेहनत से कमाने और उदारता से देने, दोनों को कहता है।
      en: The mantra asks for both effort in earning and generosity in giving.
  - key: q4
    prompt:
      hi: तुमने मेहनत से शतरंज सीखा है। यह हुनर दूसरों में कैसे बाँटें?
      en: You worked hard to learn chess. How can you share that with your community?
    options:
      - hi: अपनी ट्रॉफ़ी दिखाकर
        en: By showing your trophies
      - hi: नए खिलाड़ियों को हराकर
        en: By beating all the beginners
      - hi: अपनी चालें छिपाकर
        en: By keeping your moves secret
      - hi: छोटे बच्चों को सिखाकर
        en: By teaching younger children
    correctIndex: 3
    explanation:
      hi: चीज़ों की तरह हुनर भी बाँटा जा सकता है, और वह घटता नहीं।
      en: Skills can be shared like things, and they do not run out.
