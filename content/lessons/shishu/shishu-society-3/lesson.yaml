topicId: 8
order: 3
title:
  hi: सैमुअल की लंबी दुआ
  en: Samuel’s long wish
pictureDescription:
  hi: सैमुअल जन्मदिन के केक के सामने आँखें मूँदकर सबके लिए दुआ माँग रहा है।
  en: Samuel closes his eyes by his birthday cake and wishes well for everyone.
story:
  hi: |-
    अंडमान में सैमुअल का जन्मदिन था। मम्मी बोलीं, “एक दुआ माँगो।”

    “मैं खुश रहूँ।” वह फूँक मारने ही वाला था। “रुको! मम्मी भी।”

    “रुको! बस वाले अंकल भी। और रीना, जिसे ज़ुकाम है। और समुद्र के कछुए!”

    मोमबत्तियाँ छोटी होती गईं। दुआ लंबी होती गई। कोई छूट गया तो?

    सैमुअल ने आँखें मूँदीं। “सब खुश रहें। सब ठीक रहें।” फूँ!
  en: |-
    It was Samuel’s birthday in the Andamans. “Make one wish,” said Mummy.

    “May I be happy.” He was about to blow. “Wait! Mummy too.”

    “Wait! The bus driver too. And Reena, who has a cold. And the sea turtles!”

    The candles grew shorter. The wish grew longer. What if he missed someone?

    Samuel shut his eyes. “May everyone be happy and well.” Whoo!
verse:
  devanagari: सर्वे भवन्तु सुखिनः सर्वे सन्तु निरामयाः ।
  translit: sarve bhavantu sukhinaḥ sarve santu nirāmayāḥ
  wordMeanings:
    - word: सर्वे
      hi: सब
      en: everyone
    - word: भवन्तु
      hi: हों
      en: may they be
    - word: सुखिनः
      hi: सुखी
      en: happy
    - word: सर्वे
      hi: सब
      en: everyone
    - word: सन्तु
      hi: हों
      en: may they be
    - word: निरामयाः
      hi: नीरोग, स्वस्थ
      en: healthy
  meaning:
    hi: सब सुखी हों, सब स्वस्थ रहें।
    en: May everyone be happy. May everyone be healthy.
  source:
    hi: पारम्परिक प्रार्थना (सुभाषितरत्नभाण्डागार, अन्तिम आशीर्वचन)
    en: Traditional prayer (Subhashita-ratna-bhandagara, closing benediction)
  edition: Subhashita-ratna-bhandagara, unnumbered closing verse; the e-text does not name its printed edition
practice:
  hi: आज मुझे सोने से पहले सबके लिए अच्छा सोचना है।
  en: Tonight I will make a good wish for everyone.
homeTask:
  hi: सोने से पहले तीन लोगों के नाम लो और उनके लिए अच्छी कामना करो।
  en: At bedtime, name three people and say a good wish for each.
questions:
  - key: q1
    prompt:
      hi: सैमुअल चाहता है कि उसकी दुआ में कोई न छूटे। वह किसके लिए माँगे?
      en: Samuel wants his wish to leave nobody out. Whom should he wish for?
    options:
      - hi: अपने लिए
        en: Just himself
        picture: one-child
      - hi: सबके लिए
        en: Everyone
        picture: everyone
      - hi: मम्मी के लिए
        en: Just his mother
        picture: mother
    correctIndex: 1
    explanation:
      hi: सबके लिए माँगी दुआ में हर कोई आ जाता है।
      en: A wish for everyone leaves nobody out.
  - key: q2
    prompt:
      hi: “सर्वे भवन्तु सुखिनः।” सब कैसे रहें?
      en: “Sarve bhavantu sukhinah.” How should everyone be?
    options:
      - hi: खुश
        en: Happy
        picture: dance
      - hi: सोए हुए
        en: Asleep
        picture: sleep
      - hi: चुपचाप
        en: Silent
        picture: stay-silent
    correctIndex: 0
    explanation:
      hi: सुखिनः यानी सुखी, खुश।
      en: Sukhinah means happy.
  - key: q3
    prompt:
      hi: तुम्हें छींक आ रही है। दूसरे बीमार न हों, इसके लिए क्या करें?
      en: You are about to sneeze. How can you keep others well?
    options:
      - hi: खुले मुँह छींकना
        en: Sneeze into the air
        picture: sneeze-openly
      - hi: कपड़ों से नाक-हाथ पोंछना
        en: Wipe it all on your clothes
        picture: wipe-on-shirt
      - hi: मुँह पर रूमाल लगाना
        en: Cover up with a hanky
        picture: cover-sneeze
    correctIndex: 2
    explanation:
      hi: रूमाल लगाने से कीटाणु दूसरों तक नहीं उड़ते।
      en: A hanky stops germs from flying to other people.
