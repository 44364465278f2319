topicId: 6
order: 1
title:
  hi: दस तक गिनती
  en: Counting to ten
pictureDescription:
  hi: क्रिकेट के खेल में निनाद आँखें मूँदकर गुस्सा शांत कर रहा है और इमरान घबराया खड़ा है।
  en: During a cricket game, Ninad shuts his eyes to calm his anger while Imran waits anxiously.
story:
  hi: |-
    “भाग!” इमरान चिल्लाया। निनाद दौड़ा और रन आउट हो गया। मुंबई की पूरी चॉल के सामने वह चीखा, “तू किसी काम का नहीं! तुझे तो तरस खाकर खिलाते हैं!”

    इमरान बल्ला रखकर घर चला गया। शाम तक निनाद का गुस्सा उतर चुका था। उसने दरवाज़ा खटखटाया। “माफ़ कर दे। वह बात सच नहीं थी। पता नहीं मुँह से कैसे निकली।” इमरान बोला, “ठीक है। पर मुझे अब भी सुनाई दे रही है।”

    इमरान चार दिन खेलने नहीं आया। रविवार को आया, तो उससे आसान कैच छूट गया। निनाद के कान तपने लगे। उसने आँखें मूँदीं और मन में गिना, एक, दो, तीन। दस तक पहुँचते-पहुँचते मुट्ठी खुल गई।

    “अगला पकड़ लेना,” उसने कहा। मैच वे हार गए, पर घर दोनों साथ लौटे।
  en: |-
    “Run!” called Imran. Ninad ran, and was run out. In front of their whole Mumbai chawl, he screamed, “You’re useless! We only let you play out of pity!”

    Imran put down his bat and went home. By evening, Ninad’s anger had gone. He knocked on Imran’s door. “I’m sorry. It wasn’t true. I don’t know how it came out.” “All right,” said Imran. “But I can still hear it.”

    Imran stayed away for four days. On Sunday he came back, and dropped an easy catch. Ninad’s ears burned. He shut his eyes and counted silently. One, two, three. By ten, his fist had opened.

    “You’ll get the next one,” he said. They lost the match, and walked home together.
verse:
  devanagari: वाच्यावाच्यं प्रकुपितो न विजानाति कर्हिचित् ।
  translit: vācyāvācyaṃ prakupito na vijānāti karhicit
  wordMeanings:
    - word: वाच्यावाच्यम्
      hi: क्या कहना चाहिए और क्या नहीं
      en: what should and should not be said
    - word: प्रकुपितः
      hi: बहुत क्रोधित व्यक्ति
      en: a very angry person
    - word: न
      hi: नहीं
      en: does not
    - word: विजानाति
      hi: समझ पाता है
      en: know
    - word: कर्हिचित्
      hi: कभी भी
      en: ever
  meaning:
    hi: बहुत गुस्से में आया व्यक्ति कभी नहीं समझ पाता कि क्या कहना चाहिए और क्या नहीं।
    en: A very angry person can never tell what should be said and what should not.
  source:
    hi: वाल्मीकि रामायण, सुन्दरकाण्ड 55.6
    en: Valmiki Ramayana, Sundara Kanda 55.6
  edition: Vulgate numbering, which varies slightly between editions; not in the main text of the Baroda critical edition
practice:
  hi: आज गुस्सा आए, तो मुझे बोलने से पहले दस तक गिनना है।
  en: If I get angry today, I will count to ten before I speak.
homeTask:
  hi: घर में किसी को दिखाओ कि गुस्सा आने पर धीमी साँस लेकर दस तक कैसे गिनते हैं।
  en: Show someone at home how you breathe slowly and count to ten when you are angry.
questions:
  - key: q1
    prompt:
      hi: इमरान से कैच छूटा और निनाद को गुस्सा आ गया। शांत होने के लिए निनाद क्या करे?
      en: Imran drops a catch and Ninad feels angry. What will help Ninad calm down?
    options:
      - hi: मन में दस तक गिने
        en: Counting silently to ten
      - hi: इमरान को खरी-खोटी सुनाए
        en: Telling Imran he is useless
      - hi: छूटे कैच को बार-बार याद करे
        en: Brooding over the lost catch
      - hi: ज़मीन पर गेंद पटक दे
        en: Flinging the ball down
    correctIndex: 0
    explanation:
      hi: गिनने से गुस्सा उतरता है और हम सोचकर बोल पाते हैं।
      en: Counting lets anger settle, so we can choose our words.
  - key: q2
    prompt:
      hi: निनाद की माफ़ी पर इमरान बोला, “वह बात अब भी सुनाई दे रही है।” मतलब?
      en: After Ninad’s apology for shouting, Imran said, “I can still hear it.” What did he mean?
    options:
      - hi: बाहर अब भी शोर था
        en: It was still noisy outside
      - hi: माफ़ी सुनाई नहीं दी थी
        en: He had missed the apology
      - hi: कान में दर्द हो रहा था
        en: His ears were aching
      - hi: बात अब भी चुभ रही थी
        en: The words still hurt
    correctIndex: 3
    explanation:
      hi: गुस्सा जल्दी उतर जाता है, पर कड़वी बात देर तक याद रहती है।
      en: Anger passes quickly, but harsh words stay for a long time.
  - key: q3
    prompt:
      hi: '“वाच्यावाच्यं प्रकुपितो न विजानाति”: बहुत गुस्से में हम क्या नहीं समझ पाते?'
      en: '“Vācyāvācyaṃ prakupito na vijānāti”: what can a furious person not tell?'
    options:
      - hi: क्या खाएँ, क्या न खाएँ
        en: What to eat or not eat
      - hi: क्या कहें, क्या न कहें
        en: What to say or not say
      - hi: कहाँ जाएँ, कहाँ न जाएँ
        en: Where to go or not go
      - hi: क्या लें, क्या न लें
        en: What to take or not take
    correctIndex: 1
    explanation:
      hi: वाच्य यानी कहने लायक और अवाच्य यानी न कहने लायक।
      en: Vācya is what is fit to say, and avācya is what is not.
  - key: q4
    prompt:
      hi: छोटे भाई से तुम्हारा चित्र फट गया और तुम्हें बहुत गुस्सा है। उससे बात कब करनी चाहिए?
      en: Your little brother tore your drawing and you are furious. When should you talk to him?
    options:
      - hi: उसी पल, ऊँची आवाज़ में
        en: At once, and loudly
      - hi: उसका चित्र फाड़ने के बाद
        en: After tearing one of his
      - hi: मन शांत होने के बाद
        en: Once you are calm
      - hi: उसके दोस्तों के सामने
        en: When his friends can hear
    correctIndex: 2
    explanation:
      hi: शांत होकर हम अपना दुख बता सकते हैं, बिना चोट पहुँचाए।
      en: When calm, we can say how we feel without hurting anyone.
